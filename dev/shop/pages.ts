import { getProductUrl, PRODUCTS, UNRESPONSIVE_PATH, type ProductId } from './products';

const SHOP_NAME = 'Fern and Finch';

function renderPage(title: string, head: string, main: string): string {
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="stylesheet" href="/shop.css" />
        ${head}
      </head>
      <body>
        <header><a href="/">${SHOP_NAME}</a></header>
        ${main}
        <footer>
          Wishbow’s demo shop. Paste a product’s address into the app, or try
          <a href="${UNRESPONSIVE_PATH}">a page that never answers</a>.
        </footer>
      </body>
    </html>`;
}

export function renderCatalogPage(): string {
  const cards = (Object.keys(PRODUCTS) as ProductId[]).map(
    id => `<a href="${getProductUrl('', id)}">
      <img src="/pictures/${id}" alt="" />
      <h2>${PRODUCTS[id].title}</h2>
      <p>€${PRODUCTS[id].price}</p>
    </a>`,
  );
  return renderPage(SHOP_NAME, '', `<main class="catalog">${cards.join('')}</main>`);
}

export function renderProductPage(id: ProductId): string {
  const { title, price, description } = PRODUCTS[id];
  return renderPage(
    `${title} | ${SHOP_NAME}`,
    `<meta property="og:type" content="product" />
    <meta property="og:site_name" content="${SHOP_NAME}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:image" content="/pictures/${id}" />
    <meta property="product:price:amount" content="${price}" />
    <meta property="product:price:currency" content="EUR" />`,
    `<main class="product">
      <img src="/pictures/${id}" alt="${title}" />
      <section>
        <h1>${title}</h1>
        <p class="price">€${price}</p>
        <p>${description}</p>
        <button onclick="navigator.clipboard.writeText(location.href); this.textContent = 'Copied'">
          Copy link
        </button>
      </section>
    </main>`,
  );
}
