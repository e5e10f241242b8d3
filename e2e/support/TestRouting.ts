import { isValhallaSupported } from '../../dev/valhalla/support';
import { startValhalla, type ServerProcess } from './serverProcesses';

/** A worker's Valhalla process, which keeps its port across restarts. */
export class TestRouting {
  /** Stays empty where Valhalla cannot run, which selects the dev server's fake router. */
  url = '';
  private process?: ServerProcess;

  async startEngine(): Promise<void> {
    if (this.process || !isValhallaSupported()) return;
    this.process = await startValhalla(this.url ? new URL(this.url).port : '0');
    this.url = this.process.url;
  }

  async stopEngine(): Promise<void> {
    await this.process?.stop();
    this.process = undefined;
  }
}
