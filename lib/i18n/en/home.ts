export const home = {
  greeting: "Hello, %{name}",
  next: "Next booking",
  services: "Book a service",
  noServices: "No services available yet",
  noServicesWhy: "They will appear here as soon as they are added.",
} as const;
