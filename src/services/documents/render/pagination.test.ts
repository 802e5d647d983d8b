import { paginateRows } from './pagination';

const PAGE_HEIGHTS = { firstPage: 60, laterPage: 100, closing: 40 };

describe('paginateRows', () => {
  it.each([
    ['keeps rows that fit on one page', [10, 10], [[10, 10]]],
    ['moves the last row to the page of the closing block', [10, 20], [[10], [20]]],
    ['uses the larger height on later pages', [60, 50, 50, 10], [[60], [50, 50], [10]]],
    ['moves a first row that does not fit below the opening', [70, 10], [[], [70], [10]]],
    ['adds a page for a closing block that cannot follow the last row', [10, 70], [[10], [70], []]],
  ])('%s', (_, heights, expected) => {
    const pages = paginateRows(
      heights.map((height) => ({ height })),
      PAGE_HEIGHTS,
    );

    expect(pages.map((rows) => rows.map((row) => row.height))).toEqual(expected);
  });
});
