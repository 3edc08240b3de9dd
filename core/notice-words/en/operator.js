export default {
  case_opened: 'A case is waiting for your decision.',
  application_submitted: 'An application is waiting to be vetted.',
};
