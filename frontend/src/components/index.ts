export { Button, IconButton, type ButtonProps } from './button';
export {
  ChoiceChips,
  MultiChoiceChips,
  WeekdayChips,
  type Option,
} from './chips';
export { useConfirm } from './confirm';
export { DateTimeBox } from './date-time-box';
export { describeFailure } from './failure';
export { ChoiceField, SwitchField, WeekdaysField } from './form/choice-fields';
export { DateField, TimeField } from './form/date-fields';
export { FieldFrame, useField, type FieldProps } from './form/field';
export { SubmitButton } from './form/submit-button';
export { TextField } from './form/text-field';
export { useAppForm, type AppForm } from './form/use-app-form';
export { Gradual } from './gradual';
export { Icon } from './icon';
export { Column, Row } from './layout';
export { Notice, StatusLabel } from './notice';
export { Panel } from './panel';
export { Card, CheckRow, RowCard } from './row-card';
export { Screen } from './screen';
export { SegmentedSwitch } from './segmented-switch';
export { Sheet } from './sheet';
export { useSnackbar } from './snackbar';
export { EmptyState, ErrorState, LoadingState } from './states';
export { SwitchRow } from './switch-row';
export { Tappable } from './tappable';
export { Text } from './text';
export { TextBox } from './text-box';
export { useAction } from './use-action';
