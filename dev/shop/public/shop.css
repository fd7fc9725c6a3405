body {
  max-width: 1040px;
  margin: 0 auto;
  padding: 0 20px;
  background: #f6f3ec;
  color: #1f2a24;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
a {
  color: inherit;
}
header {
  padding: 28px 0;
  border-bottom: 1px solid #d9d3c3;
  font:
    italic 28px Georgia,
    serif;
}
header a,
.catalog a {
  text-decoration: none;
}
footer {
  padding: 24px 0 40px;
  border-top: 1px solid #d9d3c3;
  color: #56615a;
  font-size: 14px;
}
main {
  display: grid;
  padding: 32px 0;
}
img {
  width: 100%;
  aspect-ratio: 1;
  background: #fff;
  object-fit: contain;
}

.catalog {
  grid-template-columns: repeat(auto-fill, minmax(160px, 1fr));
  gap: 28px 20px;
}
.catalog h2 {
  margin: 6px 0 0;
  font:
    16px/1.3 Georgia,
    serif;
}
.catalog p {
  margin: 4px 0 0;
  color: #56615a;
}

.product {
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  align-items: center;
  gap: 48px;
}
.product h1 {
  margin: 0;
  font:
    36px/1.15 Georgia,
    serif;
}
.product .price {
  font-size: 24px;
}
.product button {
  margin-top: 12px;
  padding: 14px 40px;
  border: 0;
  background: #24523d;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
