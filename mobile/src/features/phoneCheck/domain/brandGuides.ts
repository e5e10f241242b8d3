import type { SettingsTarget } from '@/core/device/adapters';

/** `path` and `settingNames` are in English, as on the phone's own screens. */
export interface SettingStep {
  action: 'enable' | 'disable' | 'choose';
  settingNames: string[];
  path: string[];
  /** The nearest screen that the app can open. */
  target?: SettingsTarget;
}

export interface BrandGuide {
  /** Empty in the guide for every other Android phone. */
  brands: string[];
  steps: SettingStep[];
}

function createAppInfoStep(
  pageName: string,
  action: SettingStep['action'],
  settingNames: string[],
): SettingStep {
  return { action, settingNames, path: ['App info', pageName], target: 'appDetails' };
}

const UNRESTRICTED_BATTERY_STEP = createAppInfoStep('Battery', 'choose', ['Unrestricted']);

const BRAND_GUIDES: BrandGuide[] = [
  {
    brands: ['Xiaomi', 'Redmi', 'Poco'],
    steps: [
      createAppInfoStep('Other permissions', 'enable', [
        'Show on Lock screen',
        'Open new windows while running in the background',
      ]),
      createAppInfoStep('Battery saver', 'choose', ['No restrictions']),
      {
        action: 'enable',
        settingNames: ['AkuHire'],
        path: ['Security', 'Autostart'],
        target: 'powerManager',
      },
    ],
  },
  {
    brands: ['Oppo', 'Realme'],
    steps: [
      createAppInfoStep('Battery usage', 'enable', [
        'Allow background activity',
        'Allow auto launch',
      ]),
      createAppInfoStep('Manage notifications', 'enable', ['Lock screen', 'Banner']),
    ],
  },
  {
    brands: ['Vivo'],
    steps: [
      createAppInfoStep('Permissions', 'enable', [
        'Display on lock screen',
        'Background pop-ups',
        'Autostart',
      ]),
      {
        action: 'enable',
        settingNames: ['AkuHire'],
        path: ['Settings', 'Battery', 'High background power consumption'],
      },
    ],
  },
  {
    brands: ['Samsung'],
    steps: [
      UNRESTRICTED_BATTERY_STEP,
      {
        action: 'disable',
        settingNames: ['Put unused apps to sleep'],
        path: ['Settings', 'Battery', 'Background usage limits'],
        target: 'powerManager',
      },
    ],
  },
  {
    brands: ['Huawei', 'Honor'],
    steps: [
      {
        action: 'disable',
        settingNames: ['Manage automatically'],
        path: ['Settings', 'Battery', 'App launch', 'AkuHire'],
        target: 'powerManager',
      },
      {
        action: 'enable',
        settingNames: ['Auto-launch', 'Secondary launch', 'Run in background'],
        path: ['App launch', 'AkuHire', 'Manage manually'],
        target: 'powerManager',
      },
    ],
  },
  {
    brands: ['Tecno', 'Infinix'],
    steps: [
      {
        action: 'enable',
        settingNames: ['AkuHire'],
        path: ['Phone Master', 'Toolbox', 'Auto-start management'],
      },
      {
        action: 'disable',
        settingNames: ['Power saving management for apps'],
        path: ['Settings', 'Battery Lab', 'Battery saving settings'],
      },
      {
        action: 'disable',
        settingNames: ['Screen off push block', 'Screen off sleep'],
        path: ['Power Marathon', 'Advanced settings'],
      },
    ],
  },
];

const DEFAULT_GUIDE: BrandGuide = { brands: [], steps: [UNRESTRICTED_BATTERY_STEP] };

/** Returns the manufacturer's settings that can stop an alert, which no app can read. */
export function getBrandGuide(brand: string): BrandGuide {
  const isMatch = (name: string): boolean => brand.toLowerCase().includes(name.toLowerCase());
  return BRAND_GUIDES.find(({ brands }) => brands.some(isMatch)) ?? DEFAULT_GUIDE;
}
