export { planReminders, type Reminder, type ReminderSources } from './reminder-plan';
