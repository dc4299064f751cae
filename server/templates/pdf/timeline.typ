#import "layout.typ": *
#show: apply-layout

#let create-section-cells(section) = (
  table.header(level: 2, table.cell(colspan: 4, fill: divider, strong(section.title))),
  ..section.rows.map(row => (
    row.period,
    strong(wrap-text(row.title)),
    text(fill: muted, wrap-text(row.note)),
    wrap-text(row.vendors),
  )),
)

#if data.sections == () [No moments yet.] else {
  table(
    columns: (37mm, 3fr, 3fr, 2.4fr),
    inset: 6pt,
    stroke: (x: none, y: 0.5pt + divider),
    table.header(
      ..("Time", "Moment", "Location and notes", "Vendors").map(label => strong(text(fill: muted, label))),
    ),
    ..data.sections.map(create-section-cells).flatten(),
  )
}
