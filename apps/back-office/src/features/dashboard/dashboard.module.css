.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
  margin: 0;
  border-block: 1px solid var(--divider);

  & > div {
    padding: 10px 16px 8px;
  }

  & > div + div {
    border-left: 1px solid var(--divider);
  }

  & dt {
    font-weight: 600;
  }

  & dd {
    margin: 0;
    color: var(--accent);
    font: 700 2rem/1.25 var(--mantine-font-family-headings);
  }
}

.ranking {
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;

  & tr + tr {
    border-top: 1px solid var(--divider);
  }

  & th {
    padding: 3px 0;
    font-weight: 400;
    text-align: left;
  }

  & td {
    padding-left: 8px;
    text-align: right;
    white-space: nowrap;
  }
}

.track {
  width: 35%;
}

.share {
  color: var(--muted-text);
}
