export { RootLayout as default } from '../features/navigation/root-layout';
export { RouteErrorBoundary as ErrorBoundary } from '../features/startup/failure-screen';
