import { createServer } from 'node:http';
import express from 'express';
import sharp from 'sharp';
import { listenOnLoopback } from '../httpServer';
import { resolvePath } from '../paths';
import { renderCatalogPage, renderProductPage } from './pages';
import { isProductId, PRODUCTS, UNRESPONSIVE_PATH, type Product, type ProductId } from './products';

// Renders a drawing that is 200 units wide at 800 pixels.
const PICTURE_DENSITY_DPI = 288;

/** Link detection accepts raster images only. */
function rasterizePicture(id: ProductId) {
  const product: Product = PRODUCTS[id];
  const picture = sharp(resolvePath('dev/shop/pictures', `${id}.svg`), {
    density: PICTURE_DENSITY_DPI,
  });
  const output = product.isTransparent
    ? picture.png()
    : picture.flatten({ background: 'white' }).jpeg({ quality: 92 });
  return output.toBuffer({ resolveWithObject: true });
}

export function startShop(port: number) {
  const shop = express();
  shop.use(express.static(resolvePath('dev/shop/public')));
  shop.get('/', (_request, response) => {
    response.send(renderCatalogPage());
  });
  shop.get('/products/:id', ({ params: { id } }, response, next) => {
    if (!isProductId(id)) {
      return next();
    }
    response.send(renderProductPage(id));
  });
  shop.get('/pictures/:id', async ({ params: { id } }, response, next) => {
    if (!isProductId(id)) {
      return next();
    }
    const { data, info } = await rasterizePicture(id);
    response.type(info.format).send(data);
  });
  shop.get(UNRESPONSIVE_PATH, () => {
    // The connection stays open until the client closes it.
  });
  return listenOnLoopback(createServer(shop), port);
}
