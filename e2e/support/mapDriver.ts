// Reads and taps the map on the phone's current screen.

import type { JSHandle, Page } from '@playwright/test';
import type { MapLayer } from '@quadrello/mobile/src/services/device';
import type { Position } from '@quadrello/shared';
import type { PreviewMap } from '../../dev/preview/map/previewMap';

export class MapDriver {
  constructor(private readonly page: Page) {}

  /** Returns the layers that the app passes to MapView. */
  async getLayers(): Promise<MapLayer[]> {
    return (await this.waitForMap()).evaluate(map => map.props.layers);
  }

  async getGeometry(layerId: string): Promise<MapLayer['geometry']> {
    const layer = (await this.getLayers()).find(({ id }) => id === layerId);
    if (!layer) {
      throw new Error(`The map has no layer with id ${layerId}`);
    }
    return layer.geometry;
  }

  async waitUntilIdle(): Promise<void> {
    await (await this.waitForMap()).evaluate(map => map.waitUntilIdle());
  }

  async tapPosition(position: Position): Promise<void> {
    await this.waitUntilIdle();
    const mapHandle = await this.waitForMap();
    const { x, y } = await mapHandle.evaluate(
      (map, target) => map.getPagePoint(target),
      position
    );
    await this.page.mouse.click(x, y);
  }

  async waitForMap(): Promise<JSHandle<PreviewMap>> {
    const mapHandle = await this.page.waitForFunction(() =>
      window.phone.findVisibleMap()
    );
    return mapHandle as JSHandle<PreviewMap>;
  }
}
