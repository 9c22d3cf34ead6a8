// Crash reports start first, so that they hear a failure in anything after them.
import './services/startCrashReports';
import './components/shell/launch';
