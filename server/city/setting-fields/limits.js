export default {
  shown: {},
  operatorOnly: {},
};
