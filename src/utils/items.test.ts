import type { Item } from '../api/types';
import { getRemainingQty, sortItems } from './items';

describe('sortItems', () => {
  const items = [undefined, '100.00', '0.00', '9.50'].map(priceAmount => ({ priceAmount }) as Item);

  it.each([
    ['position', [undefined, '100.00', '0.00', '9.50']],
    ['priceAscending', ['0.00', '9.50', '100.00', undefined]],
    ['priceDescending', ['100.00', '9.50', '0.00', undefined]],
  ] as const)('orders by %s', (order, expectedAmounts) => {
    expect(sortItems(items, order).map(item => item.priceAmount)).toEqual(expectedAmounts);
  });
});

describe('getRemainingQty', () => {
  it('is 0 when the quantity was lowered below what is reserved', () => {
    expect(getRemainingQty({ quantity: 1, reservedQty: 3 } as Item)).toBe(0);
  });
});
