// An outbox entry as release 1 stores it, for a job done wholly offline. Phones hold such entries
// across an update, so never edit this one: when the format changes, add another beside it.
export const entryOfRelease1 = ({ id, code, residentId, collectorId }) => `{
  "job": {
    "id": "${id}", "status": "accepted", "mode": "now", "slotStart": null, "slotEnd": null,
    "estItems": [{ "materialCode": "plastic_pet", "kg": 3 }],
    "estimate": { "kg": 3, "points": 30, "co2Kg": 3.45, "feeMinor": 115 },
    "area": { "lat": 51.508574, "lng": -0.130044 },
    "createdAt": "2027-01-06T03:13:47.646-05:00",
    "residentId": "${residentId}", "collectorId": "${collectorId}",
    "collector": { "id": "${collectorId}", "name": "Sample collector", "avatarUrl": null, "ratingAvg": 0, "reviewCount": 0 },
    "rates": [
      { "code": "plastic_pet", "pointsPerKg": 10, "minKg": 0.5, "co2KgPerKg": 1.15 },
      { "code": "paper", "pointsPerKg": 4, "minKg": 1, "co2KgPerKg": 3.91 },
      { "code": "cardboard", "pointsPerKg": 5, "minKg": 1, "co2KgPerKg": 3.46 },
      { "code": "glass", "pointsPerKg": 2, "minKg": 1, "co2KgPerKg": 0.31 },
      { "code": "aluminium", "pointsPerKg": 30, "minKg": 0.2, "co2KgPerKg": 10.06 },
      { "code": "ewaste", "pointsPerKg": 15, "minKg": 0.1, "co2KgPerKg": 0.99 }
    ],
    "maxKg": 200, "codeTriesLeft": 5,
    "acceptedAt": "2027-01-06T03:13:47.661-05:00", "enRouteAt": null, "arrivedAt": null, "endedAt": null,
    "deadline": { "action": "lapse", "at": "2027-01-06T04:13:47.661-05:00" },
    "isOverdue": false, "cancelReason": null, "reasonNote": null, "receipt": null, "stars": null, "contestStatus": null,
    "address": { "label": "Home", "line": "1 Test Street", "floor": null, "gate": null, "landmark": null, "lat": 51.5072, "lng": -0.1276 },
    "note": null, "photoUrl": null,
    "resident": { "name": "Sample resident", "phone": null },
    "feeTerms": { "baseMilli": 1000, "perKgMilli": 50 },
    "setOffFrom": null
  },
  "steps": [
    {
      "action": "set_off",
      "body": { "lat": 51.5072, "lng": -0.1276, "at": "2027-01-06T08:13:56.788Z" },
      "key": "2480646920-1817666334-3124206822-2466173358"
    },
    { "action": "arrive", "body": { "at": "2027-01-06T08:13:57.148Z" }, "key": "1367161333-274198482-1518482881-3029741705" },
    {
      "action": "complete",
      "body": {
        "pickupId": "${id}", "code": "${code}",
        "items": [{ "materialCode": "plastic_pet", "verifiedKg": 2.5 }],
        "collectedAt": "2027-01-06T08:14:01.153Z"
      },
      "key": "548275815-1459553109-2959565099-1004878854"
    }
  ],
  "startedAt": 1799223236909,
  "problem": null,
  "door": {
    "code": "${code}", "isCodeChecked": false,
    "weights": { "plastic_pet": { "text": "2.5" } },
    "collectedAt": "2027-01-06T08:14:01.153Z"
  }
}`;
