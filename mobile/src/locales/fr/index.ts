import { bookings } from './bookings';
import { common } from './common';
import { entry } from './entry';
import { errors } from './errors';
import { help } from './help';
import { manage } from './manage';
import { problems } from './problems';
import { schedule } from './schedule';
import { session } from './session';
import { settings } from './settings';

export const fr = { bookings, common, entry, errors, help, manage, problems, schedule, session, settings };
