/* Paper has no dark theme. Sizes follow the poster's width, so the preview matches the print. */
.sheet {
  container-type: inline-size;
  max-width: 520px;
  margin-inline: auto;
}

.poster {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  gap: 2cqw;
  min-height: 130cqw;
  padding: 6cqw;
  border: 1.5cqw solid #14573f;
  border-radius: 5cqw;
  background: #ffffff;
  color: #1e2622;
  font-size: 3.6cqw;
  line-height: 1.25;
  text-align: center;
  overflow-wrap: anywhere;
}

.poster p,
.poster h2 {
  margin: 0;
}

.poster h2 {
  color: #14573f;
  font-size: 10cqw;
  font-weight: 800;
  line-height: 1.05;
}

.poster strong {
  display: block;
  font-size: 5.6cqw;
}

.poster small {
  font-size: 2.8cqw;
}

@media print {
  .sheet {
    max-width: 180mm;
  }
}
