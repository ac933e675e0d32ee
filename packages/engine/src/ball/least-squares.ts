/** A measurement of a weighted sum of the unknowns. */
export interface Equation {
  factors: number[];
  value: number;
  error: number;
}

/** The unknowns that best satisfy the equations, and their covariance. The equations must determine them all. */
export function leastSquares(equations: Equation[]): { unknowns: number[]; covariance: number[][] } {
  const size = equations[0]!.factors.length;
  // Each row holds the normal matrix, the right-hand side and the identity, which elimination turns into the inverse.
  const rows = Array.from({ length: size }, (_, index) => {
    const row = new Array<number>(2 * size + 1).fill(0);
    for (const { factors, value, error } of equations) {
      const weight = factors[index]! / error ** 2;
      factors.forEach((factor, column) => (row[column]! += weight * factor));
      row[size]! += weight * value;
    }
    row[size + 1 + index] = 1;
    return row;
  });
  for (let pivot = 0; pivot < size; pivot++) {
    const unit = rows[pivot]!.map((entry) => entry / rows[pivot]![pivot]!);
    rows.forEach((row, index) => {
      rows[index] = index === pivot ? unit : row.map((entry, column) => entry - row[pivot]! * unit[column]!);
    });
  }
  return { unknowns: rows.map((row) => row[size]!), covariance: rows.map((row) => row.slice(size + 1)) };
}
