export default {
  asked: 'Asked about this job',
  moreQuestions: 'More questions ({{number}})',
};
