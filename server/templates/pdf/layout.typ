// User text arrives as JSON strings, which Typst never evaluates as markup.
#let data = json(bytes(sys.inputs.data))

#let primary = rgb("#2C3D5B")
#let muted = rgb("#5A6478")
#let divider = rgb("#E5EAF2")

// Lets a long word without spaces, such as a URL, wrap inside its cell.
#let wrap-text(value) = value.replace(regex("\S{20}"), match => match.text + "\u{200B}")

#let apply-layout(body) = {
  set document(title: data.title + ": " + data.eventName)
  set text(font: "Noto Sans", size: 9.5pt, fill: rgb("#1E2B4F"))
  set page(
    paper: data.paper,
    margin: (x: 16mm, top: 16mm, bottom: 20mm),
    footer: context {
      set text(size: 8pt, fill: muted)
      [Times in #data.timeZone · As of #data.asOf]
      h(1fr)
      [Page #counter(page).display("1 of 1", both: true)]
    },
  )

  block(width: 100%, inset: 14pt, radius: 10pt, fill: primary, {
    set text(fill: white)
    set par(spacing: 8pt)
    par(text(size: 9pt, weight: "bold", upper(data.title)))
    par(text(size: 18pt, weight: "bold", wrap-text(data.eventName)))
    par(wrap-text(data.subtitle))
  })
  body
}
