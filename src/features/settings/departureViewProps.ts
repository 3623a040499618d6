/** The props of each screen through which a person departs from their household. */
export interface DepartureViewProps {
  householdName: string;
  onExport: () => Promise<void>;
  onProceed: () => Promise<void>;
}
