/**
 * For a `FlatList` that can grow. By default it mounts 21 screen heights of rows, ten at a time,
 * which keeps a slow phone busy for seconds after the screen opens.
 */
export const listWindowProps = { initialNumToRender: 7, windowSize: 5, maxToRenderPerBatch: 4 };
