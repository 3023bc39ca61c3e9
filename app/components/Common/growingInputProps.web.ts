/** A textarea has a fixed row count unless CSS `field-sizing` makes it follow its content. */
export const growingInputProps = { multiline: true, rows: 1, style: { fieldSizing: 'content' } };
