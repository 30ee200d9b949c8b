button,
input,
select {
  box-sizing: border-box;
  height: 30px;
  padding: 0 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}

button {
  background: var(--soft);
  &:active,
  &:disabled {
    opacity: 0.5;
  }
  &[aria-pressed='true'] {
    border-color: transparent;
    background: light-dark(#152d5e, #2563eb);
    color: white;
  }
}

a {
  color: light-dark(#1d4ed8, #93c5fd);
}
code,
.code {
  user-select: all;
}
details:first-of-type .code {
  margin-right: 6px;
  font-size: 26px;
  letter-spacing: 2px;
}

.tag {
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--soft);
  font: 12px Outfit-Medium;
  white-space: nowrap;
  &:is([data-value='completed'], [data-value='verified']) {
    background: light-dark(#dcfce7, #14392a);
    color: light-dark(#166534, #86efac);
  }
}

[role='alert'] {
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 12px;
  background: light-dark(#fee2e2, #481b1f);
  color: light-dark(#b91c1c, #fca5a5);
}
[popover] {
  inset: auto 24px 24px auto;
  max-width: 420px;
}
