import type { ComponentType } from 'react';
import type { Catalogue } from '../domain/catalogue';
import type { Storage } from '../storage/storage';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { Links } from './links';
import type { Notifier } from './notifier';
import type { Sharing } from './sharing';

export interface Clock {
  now(): Date;
}

/** Everything outside the app's own code. The entry point hands these to `App`. */
export interface Services {
  storage: Storage;
  catalogue: Catalogue;
  notifier: Notifier;
  connectivity: Connectivity;
  links: Links;
  sharing: Sharing;
  DatePicker: ComponentType<DatePickerProps>;
  clock: Clock;
}
