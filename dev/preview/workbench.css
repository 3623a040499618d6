.workbench {
  flex: 1;
  min-height: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
  background: #dfe3ea;
  color: #1a1a1a;
  font:
    15px/22px 'PretendardStd-Regular',
    sans-serif;
}
.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, calc(100vh - 52px));
  border: 10px solid #0b1020;
  border-radius: 36px;
  background: #fff;
}
.workbench aside {
  flex: 0 1 700px;
  max-height: 100%;
  overflow-y: auto;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  column-gap: 10px;
}
.workbench aside > h1,
.workbench aside > p {
  grid-column: 1 / -1;
}
.workbench h1,
.workbench h2 {
  margin: 0 0 6px;
  font:
    22px/28px 'PretendardStd-Bold',
    sans-serif;
}
.workbench h2 {
  font-size: 15px;
  line-height: 20px;
}
.workbench section {
  margin-top: 8px;
  padding: 10px 8px 4px 14px;
  border-radius: 16px;
  background: #fff;
}
.workbench p {
  margin: 4px 0;
  overflow-wrap: anywhere;
}
.workbench button {
  margin: 0 6px 6px 0;
  padding: 4px 10px;
  border: 1px solid #6b7280;
  border-radius: 16px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.workbench button[aria-pressed='true'] {
  border-color: #1344ff;
  background: #1344ff;
  color: #fff;
}
.workbench .notification {
  width: 100%;
  display: grid;
  border-color: #1344ff;
  background: #e8edff;
  text-align: left;
}
