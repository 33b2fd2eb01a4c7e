.crop-dialog[open] {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  overflow: hidden;
  border: 0;
  background: #0b0f19;
}

.crop-stage {
  position: relative;
  margin: auto;
}

.crop-stage img {
  display: block;
  max-width: calc(100vw - 48px);
  max-height: calc(100vh - 128px);
}

.crop-frame {
  position: absolute;
  box-shadow: 0 0 0 1px #ffffff, 0 0 0 100vmax #0b0f1999;
  cursor: move;
  touch-action: none;
}

.crop-handle {
  position: absolute;
  right: -4px;
  bottom: -4px;
  width: 40px;
  height: 40px;
  border: solid #ffffff;
  border-width: 0 4px 4px 0;
  cursor: nwse-resize;
}

.crop-dialog form {
  position: relative;
  display: flex;
  justify-content: space-between;
}

.crop-dialog button {
  padding: 20px 24px;
  border: 0;
  background: none;
  color: #ffffff;
  font: 600 16px Roboto, sans-serif;
}
