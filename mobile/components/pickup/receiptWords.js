// A receipt in words, so that the screen, the printed page and the shared text say the same.
export function receiptWords({ id, receipt, collector, address, note }, { t, format }) {
  const zeroReason = (item) =>
    item.zeroReason && t(`pickup.receipt.zero.${item.zeroReason}`, { minimum: format.kg(item.minKg) });
  const rows = (entries) =>
    Object.entries(entries)
      .filter(([, value]) => value)
      .map(([name, value]) => ({ label: t(`pickup.receipt.${name}`), value }));

  return {
    title: t('pickup.receipt.title'),
    reference: t('pickup.receipt.reference', { number: id.slice(-6).toUpperCase() }),
    lines: receipt.items.map((item) => ({
      materialCode: item.materialCode,
      name: format.material(item.materialCode),
      points: format.points(item.points),
      figures: rows({
        estimated: item.estKg === null ? t('pickup.receipt.added') : format.kg(item.estKg),
        verified: format.kg(item.verifiedKg),
        rate: format.number(item.pointsPerKg),
      }),
      zeroReason: zeroReason(item),
    })),
    totals: rows({
      weight: format.kg(receipt.kg),
      co2: format.kg(receipt.co2Kg),
      points: format.points(receipt.points),
      fee: receipt.feeMinor !== undefined && format.money(receipt.feeMinor),
    }),
    facts: rows({
      collectedAt: `${format.date(receipt.collectedAt)} · ${format.time(receipt.collectedAt)}`,
      correctedAt: receipt.correctedAt && format.date(receipt.correctedAt),
      collector: collector?.name,
    }),
    door: rows({ address: address?.line, note }),
  };
}
