.page {
  max-width: 1440px;
  margin-inline: auto;
  padding: 24px var(--page-margin) 48px;
}

.sectionHeading {
  padding-bottom: 4px;
  border-bottom: 2px solid var(--text);
}
