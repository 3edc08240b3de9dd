// Gives toRow(values). Both drivers' own rows are slow to make or to read; copies of one blank row share a shape.
export function rowMaker(columns) {
  const names = columns.map((column) => column.name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  };
}
