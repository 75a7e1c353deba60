// The rider's actions in the phone app, by the labels that the rider sees.

import type { Page } from '@playwright/test';
import type { TrackPoint } from '@quadrello/shared';
import type { PhoneDriver } from '../../support/phoneDriver';

export class PhoneApp {
  private readonly page: Page;

  constructor(private readonly phone: PhoneDriver) {
    this.page = phone.page;
  }

  /** A string matches the whole label. The last match is in the topmost dialog. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** Screens lower in the stack stay mounted, so hidden text is excluded. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** `label` is a figure as it is spoken, such as "Tiles: 7". */
  getFigure(label: string) {
    return this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true });
  }

  async countPolygons(layerId: string) {
    const geometry = await this.phone.map.getGeometry(layerId);
    return geometry?.type === 'MultiPolygon' ? geometry.coordinates.length : 0;
  }

  /** Taps each button in turn. */
  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.getButton(name).click();
    }
  }

  async toggleSwitch(name: string) {
    await this.page.getByRole('switch', { name, exact: true }).click();
  }

  async chooseOption(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async typeText(text: string) {
    await this.page.getByRole('textbox').fill(text);
  }

  async startRide() {
    await this.tapButtons('Record a ride', 'Start');
    await this.getButton('Pause').waitFor();
  }

  async finishRide() {
    await this.tapButtons('Stop', 'Finish ride');
  }

  /** Records from the home map up to the summary. */
  async recordRide(points: TrackPoint[]) {
    await this.startRide();
    await this.phone.playPoints(points);
    await this.finishRide();
  }

  /** Saves from the summary and dismisses the notice. */
  async saveRide() {
    await this.tapButtons('Save ride', 'Ride saved');
  }

  /** `files` maps each file name to its content. */
  async pickFiles(buttonName: string, files: Record<string, Buffer>) {
    await this.phone.pickFiles(
      this.getButton(buttonName),
      Object.entries(files).map(([name, buffer]) => ({
        name,
        buffer,
        mimeType: 'application/octet-stream',
      }))
    );
  }

  /** Taps `buttonName` and answers the platform's consent page as `accountName`. */
  async answerConsent(
    buttonName: string,
    accountName: string,
    answer: 'Authorize' | 'Cancel'
  ) {
    const [consentPage] = await Promise.all([
      this.page.context().waitForEvent('page'),
      this.tapButtons(buttonName),
    ]);
    await consentPage.getByLabel('Account').fill(accountName);
    await consentPage.getByRole('button', { name: answer }).click();
  }
}
