@import '../fonts.css';

:root {
  --card: light-dark(white, #1a2438);
  --soft: light-dark(#eef2f7, #24314a);
  --line: light-dark(#d5dce6, #3a4963);
  color-scheme: light dark;
  background: light-dark(#dfe4ec, #060b14);
  color: light-dark(#0f172a, white);
  font: 14px/1.4 Outfit-Regular;
}

* {
  margin: 0;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 24px;
  padding: 16px 24px;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 52px, 844px);
  border: 10px solid light-dark(#0f172a, #3a4963);
  border-radius: 36px;
  background: var(--card);
}

@media (width >= 860px) {
  iframe {
    position: sticky;
    top: 16px;
  }
}

main {
  flex: 1 1 340px;
  max-width: 960px;
}
main,
.columns,
.columns > div {
  display: grid;
  align-content: start;
  gap: 12px;
}
.columns {
  grid-template-columns: repeat(auto-fit, minmax(340px, 1fr));
}

section,
article,
ol {
  display: grid;
  gap: 6px;
  padding: 0;
  list-style: none;
}
section {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--card);
  overflow-wrap: anywhere;
}
article:not(:last-child) {
  margin-bottom: 4px;
  padding-bottom: 10px;
  border-bottom: 1px solid var(--line);
}

h1,
h2,
h3,
strong {
  font: 1em Outfit-SemiBold;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 17px;
}
p {
  white-space: pre-line;
}

.row,
.pictures {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.row > :first-child {
  flex: 1;
  min-width: 120px;
}
.muted {
  color: light-dark(#475569, #a8b5c7);
}

img {
  display: block;
  height: 84px;
  border: 1px solid var(--line);
  border-radius: 8px;
}
