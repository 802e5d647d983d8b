export interface PageHeights {
  firstPage: number;
  laterPage: number;
  /** What follows the last row: totals or signature lines. */
  closing: number;
}

/**
 * Distributes `rows` over pages. The last row stays with the closing block, so that totals and
 * signature lines stand on a page without rows only when the two cannot share one.
 */
export function paginateRows<Row extends { height: number }>(
  rows: readonly Row[],
  { firstPage, laterPage, closing }: PageHeights,
): Row[][] {
  let page: Row[] = [];
  const pages = [page];
  let remainingHeight = firstPage;
  rows.forEach((row, index) => {
    const staysWithClosing = index === rows.length - 1 && row.height + closing <= laterPage;
    if (row.height + (staysWithClosing ? closing : 0) > remainingHeight) {
      page = [];
      pages.push(page);
      remainingHeight = laterPage;
    }
    page.push(row);
    remainingHeight -= row.height;
  });
  return closing > remainingHeight ? [...pages, []] : pages;
}
