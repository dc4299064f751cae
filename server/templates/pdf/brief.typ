#import "layout.typ": *
#show: apply-layout
#set text(size: 11pt)

#for section in data.sections {
  table(
    columns: (1fr, 1fr),
    inset: 7pt,
    stroke: (x: none, y: 0.5pt + divider),
    table.header(table.cell(colspan: 2, fill: divider, strong(section.title))),
    ..section.rows.map(row => (
      strong(wrap-text(row.label)),
      row.details.map(wrap-text).join("\n"),
    )).flatten(),
  )
}
