export default {
  asked: 'سأل عن هذا العمل',
  moreQuestions: 'أسئلة أخرى ({{number}})',
};
