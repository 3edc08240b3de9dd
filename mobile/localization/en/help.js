export default {
  title: 'Help',
  team: 'Reach our team',
  call: 'Call us',
  write: 'Write to us',
  noMailApp: 'No mail app could be opened. Write to {{email}}.',
  noContact: 'Your city has not given a contact yet. Ask whoever runs Greenstoop there.',
  answers: 'Common questions',
  questions: {
    vetting: {
      question: 'When will I be approved?',
      answer: 'Our team checks each ID and background. You are told as soon as it decides.',
    },
    suspended: {
      question: 'Why is my account suspended?',
      answer: 'Ask our team, and give the contact that you sign in with. Your balance is kept meanwhile.',
    },
    wrongWeight: {
      question: 'The weight on my receipt is wrong',
      answer:
        'Open the pickup under Activity and report it. Our team can correct the weight and your points.',
    },
    badJob: {
      question: 'A job was not done as agreed',
      answer:
        'Open the booking and raise an issue before the payment is released. It stays held until our team decides.',
    },
    payout: {
      question: 'Where is my payout?',
      answer:
        'Wallet shows each payout’s state. A failed one returns to your balance: check your payout account and try again.',
    },
    noCode: {
      question: 'My code does not arrive',
      answer:
        'Check what you typed and your spam folder, then choose Send again. Each code works for 10 minutes.',
    },
    newNumber: {
      question: 'I have a new number or e-mail address',
      answer:
        'Stay signed in and add it under Profile, Sign-in and devices. Your wallet and history stay with you.',
    },
    lostPhone: {
      question: 'I lost my phone',
      answer:
        'Sign in elsewhere and choose Sign out other devices under Profile, Sign-in and devices. If you cannot get a code, our team can move your account to a new contact.',
    },
    deletion: {
      question: 'How do I delete my data?',
      answer: 'Sign in and choose Request data deletion. You have 30 days to change your mind.',
    },
  },
};
