/** Operates the app in the browser preview by role and label. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  getControl(role, name) {
    return this.page
      .locator('#app')
      .getByRole(role, {name, exact: true})
      .filter({visible: true})
      .first();
  }

  getText(text) {
    return this.page.locator('#app').getByText(text).filter({visible: true}).first();
  }

  pressButton(name) {
    return this.getControl('button', name).click();
  }

  chooseOption(name) {
    return this.getControl('radio', name).click();
  }

  openTab(name) {
    return this.getControl('tab', new RegExp(`^${name}`)).click();
  }

  fillField(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  async pickDateOrTime(label, value) {
    await this.pressButton(new RegExp(`^${label}:`));
    await this.page.getByRole('dialog').locator('input').fill(value);
    await this.pressButton('Done');
  }

  async pickFile(buttonName, file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  async useTestLogin(name) {
    await this.page.getByRole('complementary').getByRole('button', {name}).click();
  }
}
