export const problemTitle = ({ code }, t) => t([`collector.problems.${code}`, 'collector.problems.other']);
