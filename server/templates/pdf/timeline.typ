#import "layout.typ": *
#show: apply-layout

#let create-section-cells(section) = (
  table.header(level: 2, table.cell(colspan: 3, fill: divider, strong(section.title))),
  ..section.rows.map(row => (
    row.period,
    {
      strong(wrap-text(row.title))
      if row.note != "" { text(fill: muted, "\n" + wrap-text(row.note)) }
    },
    wrap-text(row.vendors),
  )),
)

#if data.sections == () [No moments yet.] else {
  table(
    columns: (39mm, 2fr, 1fr),
    inset: 6pt,
    stroke: (x: none, y: 0.5pt + divider),
    table.header(
      ..("Time", "Moment", "Vendors").map(label => strong(text(fill: muted, label))),
    ),
    ..data.sections.map(create-section-cells).flatten(),
  )
}
