/* Styles of AppFeatures. */

.section {
  background: var(--gradient-headline);
}

/* The devices are measured in em, so this font size scales them. */
.devices {
  display: flex;
  align-items: end;
  justify-content: center;
  gap: 1.25em;
  font-size: 3.1cqi;
}
