import { isProductId, PRODUCTS } from '../../../dev/shop/products';
import { HttpError } from '../errors';
import type { Handlers } from '../operations';
import { generateToken, type State } from '../state';

export function extractLink(text: string): string {
  const link = /https?:\/\/\S+/.exec(text)?.[0] ?? /^[\w-]+(\.[\w-]+)+(\/\S*)?$/.exec(text)?.[0];
  if (!link) {
    throw new HttpError(400, 'not_web_link');
  }
  return link.includes('://') ? link : `https://${link}`;
}

function generateImageUrl(state: State): string {
  return `${state.url}/images/${generateToken()}.jpg`;
}

export const linkHandlers = {
  // Nothing is fetched: a link that ends in the id of a demo shop product gets its details.
  unfurlLink({ state, body }) {
    const sourceUrl = extractLink(body.url);
    const id = sourceUrl.slice(sourceUrl.lastIndexOf('/') + 1);
    if (!isProductId(id)) {
      return { sourceUrl, title: '', imageUrl: '', priceAmount: '', currency: '' };
    }
    const { title, price } = PRODUCTS[id];
    return {
      sourceUrl,
      title,
      imageUrl: generateImageUrl(state),
      priceAmount: price,
      currency: 'EUR',
    };
  },

  uploadImage({ state }) {
    const imageUrl = generateImageUrl(state);
    return { imageUrl, thumbnailUrl: imageUrl };
  },
} satisfies Partial<Handlers>;
