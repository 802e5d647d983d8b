export interface CrewDependencies {
  apiBaseUrl: string | null;
}
