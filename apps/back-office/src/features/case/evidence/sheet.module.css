.sheet {
  container-type: size;
  position: relative;
  flex: none;
  width: calc(100cqw * var(--zoom));
  aspect-ratio: var(--aspect-ratio);
  overflow: clip;
  outline: 1px solid var(--divider);
  outline-offset: -1px;
  background: white;

  &[data-fit='contain'] {
    width: calc(min(100cqw, 100cqh * var(--aspect-ratio)) * var(--zoom));
    margin: auto;
  }

  & > * {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 100cqw;
    height: 100cqh;
    margin: -50cqh -50cqw;
    rotate: var(--rotation);
  }

  &[data-sideways] > * {
    width: 100cqh;
    height: 100cqw;
    margin: -50cqw -50cqh;
  }

  & canvas {
    display: block;
    width: 100%;
    height: 100%;
  }
}
