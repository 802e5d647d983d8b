export interface PageHeights {
  firstPage: number;
  laterPage: number;
  /** What follows the last row: totals or signature lines. */
  closing: number;
}

/**
 * Distributes `rows` over pages. The last row stays with the closing block, so that totals and
 * signature lines never stand on a page of their own.
 */
export function paginateRows<Row extends { height: number }>(
  rows: readonly Row[],
  { firstPage, laterPage, closing }: PageHeights,
): Row[][] {
  let page: Row[] = [];
  const pages = [page];
  let remainingHeight = firstPage;
  rows.forEach((row, index) => {
    const requiredHeight = row.height + (index === rows.length - 1 ? closing : 0);
    if (page.length > 0 && requiredHeight > remainingHeight) {
      page = [];
      pages.push(page);
      remainingHeight = laterPage;
    }
    page.push(row);
    remainingHeight -= row.height;
  });
  return pages;
}
