export default {
  since: 'Joined {{date}}',
  jobsDone: 'Jobs done',
  cancellations: 'Cancellations',
  noShows: 'No-shows',
  inactive: 'This provider is not taking bookings at the moment.',
  reviews: 'Reviews',
  paidOnly: 'Only from customers who booked and paid here.',
  none: 'No reviews yet',
  noneHint: 'This provider is new here, and passed the same checks as everyone else.',
};
