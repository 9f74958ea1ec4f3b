/* Fields draw their own focus border, and a phone shows no scroll bars. */
input:not([type='checkbox']),
textarea {
  outline: none;
}
* {
  scrollbar-width: none;
}

/* On a phone a covered screen keeps its layout. Without one, a sheet would jump to its top. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.preview-map.leaflet-container {
  position: absolute;
  z-index: 0;
  background: #f4f4e4;
  outline: none;
}
.preview-map .leaflet-marker-icon svg {
  z-index: auto;
}
/* At a fractional zoom, tiles of exactly 256 px leave hairlines between them. */
.preview-map.leaflet-container img.leaflet-tile {
  width: 256.5px !important;
  height: 256.5px !important;
  mix-blend-mode: normal;
}
.preview-map .leaflet-interactive:focus:not(:focus-visible) {
  outline: none;
}

.desk {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e9e4da;
  color: #111827;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.desk-phone {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #1f2937;
  border-radius: 36px;
  background: #fff;
  box-shadow: 0 16px 48px rgb(17 24 39 / 25%);
}
.desk-controls {
  width: 280px;
  max-height: 100vh;
  overflow: auto;
}
.desk h1 {
  margin: 0;
  color: #633f00;
  font-size: 22px;
}
.desk fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 12px 0 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: #fff;
}
.desk legend {
  float: left;
  padding: 0;
  font-weight: 700;
}
.desk label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.desk input {
  accent-color: #825500;
}
.desk input[type='number'] {
  width: 96px;
}
.desk-presets {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.desk button {
  padding: 4px 10px;
  border: 1px solid #d1d5db;
  border-radius: 999px;
  background: #fff;
  cursor: pointer;
}
.desk pre {
  max-height: 160px;
  margin: 0;
  overflow: auto;
  font-size: 12px;
  white-space: pre-wrap;
}
