export { JournalScreen as default } from '@/components/journal/journal-screen';
