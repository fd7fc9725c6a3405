export interface Product {
  title: string;
  /** In euros. */
  price: string;
  description: string;
  /** A transparent product is served as PNG, and any other as JPEG on white. */
  isTransparent?: boolean;
}

/** Each key names a drawing in `pictures/`. */
export const PRODUCTS = {
  headphones: {
    title: 'Wireless headphones',
    price: '179.00',
    description: 'Soft cushions, noise cancelling and forty hours on one charge.',
  },
  teapot: {
    title: 'Stoneware teapot, raspberry',
    price: '42.50',
    description: 'Glazed by hand, with a steel strainer. Holds 1.2 litres.',
  },
  camera: {
    title: 'Instant camera',
    price: '89.99',
    description: 'Prints a card-sized photo in ninety seconds.',
  },
  plant: {
    title: 'Plant for the balcony',
    price: '24.00',
    description: 'A young laurel in a terracotta pot. Loves full sun.',
    isTransparent: true,
  },
  books: {
    title: 'Three clothbound classics',
    price: '54.00',
    description: 'Sewn bindings, gold lettering and a ribbon each.',
  },
  skateboard: {
    title: 'Maple longboard with soft cruising wheels, 104 cm, sunset stripes',
    price: '139.00',
    description: 'Seven plies of maple for long, quiet rides.',
  },
  lamp: {
    title: 'Mushroom table lamp',
    price: '68.00',
    description: 'Enamelled steel with a warm, dimmable light.',
  },
  candle: {
    title: 'Fig and cedar candle',
    price: '18.90',
    description: 'Rapeseed wax in amber glass. Burns for fifty hours.',
  },
  backpack: {
    title: 'Canvas backpack',
    price: '74.95',
    description: 'Waxed cotton, leather straps and a padded back.',
  },
  glasses: {
    title: 'Two wine glasses',
    price: '29.00',
    description: 'Thin crystal that is safe in the dishwasher.',
  },
  blanket: {
    title: 'Merino wool blanket',
    price: '119.00',
    description: 'Woven in wide stripes, 140 × 200 cm.',
  },
  casserole: {
    title: 'Cast-iron casserole',
    price: '249.00',
    description: 'Enamelled inside and out. Serves six.',
  },
  coffee: {
    title: 'Stovetop espresso maker',
    price: '36.00',
    description: 'Six cups, on gas, electric and induction hobs.',
  },
  teddy: {
    title: 'Organic cotton teddy',
    price: '32.00',
    description: 'Washable, with stitched eyes. Safe from birth.',
  },
  rings: {
    title: 'Wooden stacking rings',
    price: '21.50',
    description: 'Beech wood with water-based paint.',
  },
} satisfies Record<string, Product>;

export type ProductId = keyof typeof PRODUCTS;

/** A page that never answers, for the timeout of link detection. */
export const UNRESPONSIVE_PATH = '/unresponsive';

export function isProductId(id: string): id is ProductId {
  return Object.hasOwn(PRODUCTS, id);
}

export function getProductUrl(shopUrl: string, id: ProductId): string {
  return `${shopUrl}/products/${id}`;
}
