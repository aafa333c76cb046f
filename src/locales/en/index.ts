import common from './common.json';
import errors from './errors.json';
import formats from './formats.json';
import permissions from './permissions.json';

/** One file per area. A key is the area's name and the path in its file: `common.cancel`. */
export const en = {
  common,
  errors,
  formats,
  permissions,
};
