export default {
  challenge_completed: 'You reached a challenge’s goal and earned its badge.',
  post_removed: 'Our team removed one of your posts after it was reported.',
};
