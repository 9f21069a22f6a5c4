package app.galpi.widgets;

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.content.BroadcastReceiver;
import android.content.Context;
import android.content.Intent;
import android.os.Build;
import com.reactnativeandroidwidget.RNWidgetJsCommunication;
import java.util.Calendar;

/** Redraws the widgets at midnight, and when the clock, the time zone or the language changes. */
public class WidgetRefreshReceiver extends BroadcastReceiver {
  private static final String[] WIDGET_NAMES = {"TodayWidget", "MonthWidget"};

  @Override
  public void onReceive(Context context, Intent intent) {
    for (String widgetName : WIDGET_NAMES) {
      RNWidgetJsCommunication.requestWidgetUpdate(context, widgetName);
    }
    scheduleMidnightAlarm(context);
  }

  /** Replaces the pending alarm. An RTC alarm does not wake the device; it fires on the next wake. */
  public static void scheduleMidnightAlarm(Context context) {
    AlarmManager alarmManager = context.getSystemService(AlarmManager.class);
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.S && !alarmManager.canScheduleExactAlarms()) {
      return;
    }
    Calendar midnight = Calendar.getInstance();
    midnight.add(Calendar.DAY_OF_MONTH, 1);
    midnight.set(Calendar.HOUR_OF_DAY, 0);
    midnight.set(Calendar.MINUTE, 0);
    midnight.set(Calendar.SECOND, 0);
    Intent intent = new Intent(context, WidgetRefreshReceiver.class);
    alarmManager.setExact(
        AlarmManager.RTC,
        midnight.getTimeInMillis(),
        PendingIntent.getBroadcast(context, 0, intent, PendingIntent.FLAG_IMMUTABLE));
  }
}
