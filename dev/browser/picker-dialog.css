.picker {
  box-sizing: border-box;
  width: 100%;
  max-width: 430px;
  margin-bottom: 0;
  padding: 12px 16px max(16px, env(safe-area-inset-bottom));
  border: 0;
  border-radius: 28px 28px 0 0;
  color-scheme: light dark;
  color: light-dark(#0e1714, #f2f6f4);
  background: light-dark(#ffffff, #161c1a);
  font:
    15px/20px Geist_600SemiBold,
    system-ui;
}

.picker::backdrop {
  background: #0009;
}

.picker :is(h2, strong, button) {
  margin: 0;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
}

.picker button {
  cursor: pointer;
}

.picker button:active {
  opacity: 0.7;
}

.picker header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-left: 8px;
  font-size: 17px;
}

.picker header button {
  height: 48px;
  padding: 0 8px;
  color: light-dark(#04744f, #4be3a1);
  font-size: 15px;
}

.picker .picker-sample {
  display: grid;
  grid-template-columns: 100px 1fr;
  gap: 2px 16px;
  width: 100%;
  padding: 8px;
  border-radius: 16px;
  text-align: left;
}

.picker .picker-sample:hover {
  background: light-dark(#e6ece9, #232b28);
}

.picker-sample img {
  grid-row: span 2;
  justify-self: center;
  height: 56px;
  border-radius: 8px;
  object-fit: cover;
}

.picker-sample strong {
  align-self: end;
}

.picker-sample small {
  color: light-dark(#55655e, #9aa9a3);
  font:
    13px/18px Geist_400Regular,
    system-ui;
}

.picker .picker-browse {
  width: 100%;
  height: 56px;
  margin-top: 12px;
  border-radius: 28px;
  color: light-dark(#ffffff, #04231a);
  background: light-dark(#04744f, #4be3a1);
}
