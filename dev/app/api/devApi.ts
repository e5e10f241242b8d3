import { createDirectClient } from './createDirectClient';
import { DevSdk } from './generated/dev/sdk.gen';
import type { Sms } from './generated/dev/types.gen';

/** The generated `/dev` operations, which only the dev server has, and shortcuts over them. */
export class DevApi extends DevSdk {
  constructor(apiUrl: string) {
    super({ client: createDirectClient(apiUrl) });
  }

  async getLastSms(phone: string): Promise<Sms> {
    const { data } = await this.findLastSms({ query: { phone } });
    if (!data.sms) throw new Error(`No SMS has been sent to phone=${phone}.`);
    return data.sms;
  }
}
