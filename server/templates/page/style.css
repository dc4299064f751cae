:root {
  --primary: #2c3d5b;
  --text: #1e2b4f;
  --muted: #5a6478;
  --page: #f4f6fa;
  --border: #7c8594;
}
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  max-width: 560px;
  margin: 0 auto;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 20px 24px 24px;
  border-radius: 0 0 25px 25px;
  background: var(--primary);
  color: #fff;
}
main,
section,
form,
.card {
  display: grid;
  gap: 12px;
}
main {
  gap: 28px;
  padding: 20px 16px 40px;
}
section {
  scroll-margin-top: 16px;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 18px;
}
h3 {
  font-size: 16px;
}
ul {
  padding: 12px 12px 12px 28px;
  border-radius: 12px;
  background: var(--page);
  font-size: 15px;
}
a {
  color: var(--primary);
}
label,
legend {
  display: grid;
  gap: 4px;
  padding: 0;
  font-size: 15px;
  font-weight: 600;
}
fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  padding: 0;
  border: 0;
}
fieldset label {
  font-weight: 400;
}
input,
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--page);
  color: inherit;
  font:
    16px system-ui,
    sans-serif;
}
::file-selector-button {
  margin-right: 12px;
  padding: 8px 12px;
  border: 1px solid var(--primary);
  border-radius: 8px;
  background: white;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
}
summary,
.link {
  padding: 11px 0;
  font-weight: 600;
  cursor: pointer;
}
.link {
  text-align: center;
}
.wordmark {
  margin-bottom: 12px;
  font-weight: 700;
  letter-spacing: 3px;
  text-transform: uppercase;
}
.card {
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 2px 4px #0000001a;
}
.row {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 12px;
}
.muted {
  color: var(--muted);
  font-size: 15px;
  font-weight: 400;
}
.user-text {
  white-space: pre-line;
}
.button {
  padding: 14px;
  border: 1.5px solid var(--primary);
  border-radius: 12px;
  background: var(--primary);
  color: #fff;
  font:
    700 17px system-ui,
    sans-serif;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: #fff;
  color: var(--primary);
}
.button:active {
  opacity: 0.7;
}
.chip {
  flex: none;
  padding: 4px 10px;
  border-radius: 14px;
  font-size: 12px;
  font-weight: 700;
}
.notice {
  padding: 12px;
  border-radius: 12px;
}
.success,
.approved {
  background: #e6f3e7;
}
.warning,
.missing,
.expired {
  background: #fdf0dc;
}
.error,
.rejected {
  background: #fdeaea;
}
.submitted {
  background: #e9f1ff;
}
