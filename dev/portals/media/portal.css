body {
  margin: 0;
  color: #18181b;
  background: #fff;
  font:
    17px/1.4 system-ui,
    sans-serif;
}
header,
main,
footer {
  padding: 16px max(16px, 50% - 340px);
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  align-items: baseline;
  justify-content: space-between;
  color: #fff;
  background: var(--brand);
  font-size: 14px;
}
header a {
  font:
    bold 26px Georgia,
    serif;
}
a {
  color: inherit;
  text-decoration: none;
}
h1 {
  margin: 4px 0 8px;
  font:
    bold 28px/1.2 Georgia,
    serif;
}
h2 {
  margin: 32px 0 0;
  padding-bottom: 8px;
  border-bottom: 3px solid var(--brand);
  font-size: 18px;
}
small,
footer {
  display: block;
  color: #52525b;
  font-size: 14px;
}
article img,
article video {
  width: 100%;
  aspect-ratio: 16 / 9;
  margin-top: 16px;
  border-radius: 6px;
}
article p {
  font:
    19px/1.6 Georgia,
    serif;
}
article .section {
  margin: 0;
  color: var(--brand);
  font:
    bold 14px system-ui,
    sans-serif;
  text-transform: uppercase;
}
.teaser {
  display: flex;
  gap: 16px;
  align-items: center;
  padding: 12px 0;
  border-bottom: 1px solid #e4e4e7;
}
.teaser span {
  flex: 1;
}
.teaser img {
  width: 72px;
  height: 72px;
  border-radius: 6px;
  object-fit: cover;
}
