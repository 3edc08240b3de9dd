export default {
  challenge_completed: 'You reached a challenge’s goal and earned its badge.',
  challenge_badge_withdrawn:
    'A corrected weight put you below a challenge’s goal, so its badge was taken back.',
  post_removed: 'Our team removed one of your posts after it was reported.',
};
