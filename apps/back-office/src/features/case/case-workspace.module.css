.workspace {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  height: 100%;
  min-height: 26rem;
}

.columns {
  display: grid;
  grid-template: minmax(0, 1fr) / clamp(22rem, 35%, 34rem) minmax(0, 1fr);
  border-block: 1px solid var(--divider);
}

.record {
  display: flex;
  flex-direction: column;
  border-right: 1px solid var(--divider);
}

.tabList {
  flex: none;
  min-height: 38px;
  padding-inline: 10px;
}

.panel {
  position: relative;
  flex: 1;
  padding: 12px var(--page-margin);
  overflow-y: auto;
  overflow-wrap: anywhere;
}

@media (width < 48em) {
  .workspace {
    height: auto;
  }

  .columns {
    grid-template: auto 80dvh / minmax(0, 1fr);
  }
}
