// A browser loads its locale data on first use. This does that while it is only waiting for the app's script.
new Intl.NumberFormat().format(0);
new Intl.DateTimeFormat().format(0);
