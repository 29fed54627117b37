.menu-tab {
  min-height: 44px;
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
}

.menu-tab:hover {
  background: var(--primary-tint);
}

.menu-rows {
  margin: 0;
  padding: 0;
  list-style: none;
}

.menu-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;
  padding-block: 8px;
  border-top: 1px solid var(--line);
  font-variant-numeric: tabular-nums;
}

.menu-row-main {
  display: flex;
  flex: 1 1 140px;
  align-items: center;
  gap: 12px;
  min-width: 0;
}

button.menu-row-main {
  flex-basis: 260px;
  border-radius: var(--mantine-radius-md);
}

button.menu-row-main:hover .menu-row-name {
  color: var(--primary);
  text-decoration: underline;
}

.menu-picture {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--mantine-radius-md);
  background: var(--picture-ground);
  color: var(--muted);
  object-fit: cover;
}

span.menu-picture {
  background: var(--page);
}

.menu-picture.large {
  width: 176px;
  height: 99px;
}

.menu-toolbar {
  position: sticky;
  top: 60px;
  z-index: 5;
  margin-block: -8px;
  padding-block: 8px;
  background: var(--page);
}

html:has(.menu-toolbar) {
  scroll-padding-top: 130px;
}

@media (max-width: 62em) {
  .menu-toolbar {
    position: static;
  }
}

/* These forms are long, so their buttons stay in view. */
.menu-editor {
  scroll-padding-block: 80px 120px;
}

.menu-editor .mantine-Drawer-body .save-bar {
  position: sticky;
  padding-block: var(--mantine-spacing-sm);
  border-top: 1px solid var(--line);
  background: var(--card);
}

.preview-line {
  flex-wrap: nowrap;
  align-items: baseline;
  overflow-wrap: anywhere;
}

.preview-line b {
  margin-right: 12px;
  font-weight: 650;
}

.preview-row {
  flex: 0 0 72px;
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);
}

.sold-out-switch {
  color: var(--muted);
}

.sold-out-switch:has(:checked) {
  color: var(--danger);
}
